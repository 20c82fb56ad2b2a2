import type { Generated } from 'kysely';
import type { Flag } from '../columns';

export interface GroupTables {
  groups: {
    seq: Generated<number>;
    id: string;
    name: string;
    kind: 'club' | 'neighbourhood' | 'foodsaving';
    description: string;
    createdAt: number;
  };
  memberships: {
    seq: Generated<number>;
    groupId: string;
    userId: string;
    status: 'pending' | 'member' | 'removed';
    isAdmin: Generated<Flag>;
    createdAt: number;
  };
}
