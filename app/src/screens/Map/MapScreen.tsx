import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useT } from '../../libs/i18n';

export default function MapScreen(): ReactElement {
  return <Screen title={useT()('common.tabs.Map')}>{null}</Screen>;
}
