import type { Command } from './interpreter/types.ts';

export type CommandOfType<Type extends Command['type']> = Extract<Command, { type: Type }>;

export function findCommand<Type extends Command['type']>(
  commands: Command[],
  type: Type,
): CommandOfType<Type> | undefined {
  return commands.find((command): command is CommandOfType<Type> => command.type === type);
}

export function hasCommand(commands: Command[], ...types: Command['type'][]): boolean {
  return commands.some((command) => types.includes(command.type));
}

/** True for no commands at all. */
export function hasOnlyCommands(commands: Command[], ...types: Command['type'][]): boolean {
  return commands.every((command) => types.includes(command.type));
}
