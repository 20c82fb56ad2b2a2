import type { Group } from '@giveaway/core';
import type { ReactElement } from 'react';
import { Column, IconDisc, Row, Text } from '../../components';
import { groupIcons, kindAndSize } from './groupLook';

export function GroupSummary({ group }: { group: Group }): ReactElement {
  return (
    <Column gap="md">
      <Row gap="md">
        <IconDisc icon={groupIcons[group.kind]} size={48} />
        <Column grow>
          <Text variant="cardTitle">{group.name}</Text>
          <Text variant="secondary">{kindAndSize(group)}</Text>
        </Column>
      </Row>
      {!!group.description && <Text variant="callout">{group.description}</Text>}
    </Column>
  );
}
