import { defineTexts } from './define';

export const posting = defineTexts({}, {});
