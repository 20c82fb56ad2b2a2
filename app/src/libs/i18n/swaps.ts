import { defineTexts } from './define';

export const swaps = defineTexts({}, {});
