import { defineTexts } from './define';

export const myPosts = defineTexts({}, {});
