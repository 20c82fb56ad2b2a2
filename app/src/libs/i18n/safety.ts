import { defineTexts } from './define';

export const safety = defineTexts({}, {});
