import { defineTexts } from './define';

export const places = defineTexts({}, {});
