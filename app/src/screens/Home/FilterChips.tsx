import { CATEGORIES, POST_TYPES, type Category, type PostType } from '@giveaway/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, typeIcons } from '../../components';
import { useT } from '../../libs/i18n';
import { space } from '../../libs/theme';

export interface Filters {
  type?: PostType;
  category?: Category;
}

interface FilterChipsProps {
  value: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactElement {
  const t = useT();

  function toggle<Key extends keyof Filters>(
    key: Key,
    choice: Filters[Key],
  ): { selected: boolean; onPress: () => void } {
    const selected = value[key] === choice;
    return {
      selected,
      onPress: () => onChange({ ...value, [key]: selected ? undefined : choice }),
    };
  }

  return (
    <View style={{ marginHorizontal: -space.lg }}>
      <ChipRow scroll label={t('home.types')}>
        {POST_TYPES.map(type => (
          <Chip
            key={type}
            icon={typeIcons[type]}
            label={t(`common.types.${type}`)}
            {...toggle('type', type)}
          />
        ))}
      </ChipRow>
      <ChipRow scroll label={t('home.categories')}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            {...toggle('category', category)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
