import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useT } from '../../libs/i18n';

export default function ModerationScreen(): ReactElement {
  return <Screen title={useT()('common.tabs.Moderation')}>{null}</Screen>;
}
