import { defineTexts } from './define';

export const notifications = defineTexts({}, {});
