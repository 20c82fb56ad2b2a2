import type { Command } from 'commander';

export function addModeratorCommands(_program: Command): void {}
