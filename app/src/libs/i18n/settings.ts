import { defineTexts } from './define';

export const settings = defineTexts({}, {});
