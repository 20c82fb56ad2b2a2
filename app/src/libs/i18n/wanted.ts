import { defineTexts } from './define';

export const wanted = defineTexts({}, {});
