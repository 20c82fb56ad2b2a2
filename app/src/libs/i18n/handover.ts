import { defineTexts } from './define';

export const handover = defineTexts({}, {});
