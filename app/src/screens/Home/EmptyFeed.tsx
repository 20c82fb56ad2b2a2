import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components';
import { useT } from '../../libs/i18n';
import { useMe } from '../../stores/session.store';

interface EmptyFeedProps {
  keywords: string;
  filtered: boolean;
  onClearFilters: () => void;
}

export function EmptyFeed({ keywords, filtered, onClearFilters }: EmptyFeedProps): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const km = useMe().radiusKm;
  if (filtered) {
    return (
      <EmptyState
        icon="filter-outline"
        title={t('home.noMatch', { km })}
        hint={t('home.noMatchFiltered')}
        action={{ label: t('home.clearFilters'), variant: 'outline', onPress: onClearFilters }}
      />
    );
  }
  if (keywords) {
    return (
      <EmptyState
        icon="magnify"
        title={t('home.noMatch', { km })}
        hint={t('home.noMatchHint')}
        action={{
          label: t('home.askForIt'),
          onPress: () => navigation.navigate('CreateWanted', { title: keywords }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="gift-outline"
      title={t('home.empty')}
      hint={t('home.emptyHint', { km })}
      action={{ label: t('home.create'), onPress: () => navigation.navigate('CreatePost') }}
    />
  );
}
