import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useT } from '../../libs/i18n';

export default function ChatsScreen(): ReactElement {
  return <Screen title={useT()('common.tabs.Chats')}>{null}</Screen>;
}
