import { defineTexts } from './define';

export const account = defineTexts({}, {});
