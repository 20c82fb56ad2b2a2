import { defineTexts } from './define';

export const post = defineTexts({}, {});
