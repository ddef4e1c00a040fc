import type { spotFactsSchema } from '@waterspot/core/spots/schemas';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

export type FactsInput = z.input<typeof spotFactsSchema>;
export type FactsControl = Control<FactsInput, unknown, unknown>;
