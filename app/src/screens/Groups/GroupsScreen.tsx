import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useT } from '../../libs/i18n';

export default function GroupsScreen(): ReactElement {
  return <Screen title={useT()('common.tabs.Groups')}>{null}</Screen>;
}
