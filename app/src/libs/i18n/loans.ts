import { defineTexts } from './define';

export const loans = defineTexts({}, {});
