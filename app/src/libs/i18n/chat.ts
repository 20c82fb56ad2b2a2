import { defineTexts } from './define';

export const chat = defineTexts({}, {});
