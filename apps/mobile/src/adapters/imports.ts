import type { ImportPorts } from '../ports/imports';

export const importAdapters: ImportPorts = {};
