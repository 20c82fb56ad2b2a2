import { defineTexts } from './define';

export const profile = defineTexts({}, {});
