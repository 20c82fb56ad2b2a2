import { defineTexts } from './define';

export const moderation = defineTexts({}, {});
