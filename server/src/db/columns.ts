import type { ColumnDefinitionBuilder } from 'kysely';

export type Flag = 0 | 1;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
export const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
export const zeroAtFirst = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().defaultTo(0);
export const userColumn = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id');
export const spotColumn = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('spots.id');
