import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createListSchema, slugSchema } from '../lib/schemas';
import { movementSchema } from './movement';
import { programSchema, programSummarySchema } from './program';

export const listProgramsEndpoint = defineEndpoint({
  method: 'get',
  path: '/programs',
  summary: 'List the programs that can be started',
  access: 'subscriber',
  response: createListSchema(programSummarySchema),
});

export const getProgramEndpoint = defineEndpoint({
  method: 'get',
  path: '/programs/:id',
  summary: 'Get a program with its workouts, even if it is archived',
  access: 'subscriber',
  params: z.object({ id: slugSchema }),
  response: programSchema,
});

export const listMovementsEndpoint = defineEndpoint({
  method: 'get',
  path: '/movements',
  summary: 'List the movements',
  access: 'subscriber',
  response: createListSchema(movementSchema),
});
