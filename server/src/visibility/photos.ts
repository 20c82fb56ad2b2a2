import { sql } from 'kysely';
import type { UserRow } from '../db/tables/accounts';
import { personVisibleTo, type Condition } from './people';
import { postVisibleTo } from './posts';

/** For queries on "photos": a photo is as visible as the post, chat or profile that uses it. */
export function photoVisibleTo({ id, role }: Pick<UserRow, 'id' | 'role'>, now: number): Condition {
  const uploaderRemains = sql`(select status from users where users.id = photos."uploaderId") <> 'deleted'`;
  const isReported = sql`exists (select 1 from "reportPhotos" where "reportPhotos".key = photos.key)`;
  return sql`(photos."uploaderId" = ${id} ${role === 'moderator' ? sql`or ${isReported}` : sql``}
    or case photos."usedIn"
      when 'post' then exists (select 1 from posts
        where posts.id = photos."usedById" and ${postVisibleTo(id, now)})
      when 'conversation' then ${uploaderRemains} and exists (select 1 from conversations as chat
        where chat.id = photos."usedById" and ${id} in (chat."ownerId", chat."visitorId"))
      when 'avatar' then ${personVisibleTo(sql.ref('photos.usedById'), id)}
    end)`;
}
