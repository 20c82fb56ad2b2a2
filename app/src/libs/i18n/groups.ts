import { defineTexts } from './define';

export const groups = defineTexts({}, {});
