import type { ReactElement } from 'react';
import { PostGrid, Screen } from '../../components';
import { useT } from '../../libs/i18n';
import { useApiList } from '../../services/api';

export default function HomeScreen(): ReactElement {
  return (
    <Screen title={useT()('common.appName')}>
      <PostGrid list={useApiList('feed')} empty={null} />
    </Screen>
  );
}
