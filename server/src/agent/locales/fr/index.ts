export { formats } from './formats.ts';
export { prompts } from './prompts.ts';
export { summaries } from './summaries.ts';
