import { defineTexts } from './define';

export const map = defineTexts({}, {});
