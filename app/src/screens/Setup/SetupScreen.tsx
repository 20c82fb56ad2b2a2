import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useT } from '../../libs/i18n';

export default function SetupScreen(): ReactElement {
  return <Screen title={useT()('common.appName')}>{null}</Screen>;
}
