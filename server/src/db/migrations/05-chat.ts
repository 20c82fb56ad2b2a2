import { defaultsTo, orderedTable, pointsTo, required, unique, type Migrating } from '../columns';

export async function createChat(migrating: Migrating): Promise<void> {
  await orderedTable(migrating, 'conversations')
    .addColumn('id', 'text', unique)
    .addColumn('postId', 'text', pointsTo('posts'))
    .addColumn('ownerId', 'text', pointsTo('users'))
    .addColumn('visitorId', 'text', pointsTo('users'))
    .addColumn('postTitle', 'text', defaultsTo(''))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastMessageAt', 'bigint')
    .addColumn('lastPosition', 'integer', defaultsTo(0))
    .addColumn('askedSeq', 'bigint')
    .addColumn('collect', 'text')
    .addColumn('collectSaidAt', 'bigint')
    .addColumn('withdrew', 'integer', defaultsTo(0))
    .addUniqueConstraint('conversations_pair', ['postId', 'visitorId'])
    .execute();

  await orderedTable(migrating, 'chatSeats')
    .addColumn('conversationId', 'text', pointsTo('conversations'))
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('readPosition', 'integer', required)
    .addColumn('unread', 'integer', required)
    .addUniqueConstraint('chatSeats_pair', ['conversationId', 'userId'])
    .execute();

  await orderedTable(migrating, 'messages')
    .addColumn('id', 'text', unique)
    .addColumn('conversationId', 'text', pointsTo('conversations'))
    .addColumn('position', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('senderId', 'text')
    .addColumn('recipientId', 'text', required)
    .addColumn('text', 'text', defaultsTo(''))
    .addColumn('photoKey', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('code', 'text')
    .addColumn('pickupAt', 'bigint')
    .addColumn('refId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('messages_position', ['conversationId', 'position'])
    .execute();

  const indexes = [
    ['conversations_starts', 'conversations', ['visitorId', 'createdAt']],
    ['conversations_people', 'conversations', ['ownerId', 'visitorId']],
    ['chatSeats_list', 'chatSeats', ['userId', 'seq']],
    ['messages_sender', 'messages', ['senderId']],
  ] as const;
  for (const [name, table, columns] of indexes) {
    await migrating.db.schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
}
