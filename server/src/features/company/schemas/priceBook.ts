import { z } from 'zod';
import { createTextSchema } from '../../../database/createTextSchema.js';

export const MAX_PRICE_ITEM_COUNT = 500;

const priceMaterialSchema = z
  .enum([
    'concrete_yd',
    'short_load_fee',
    'rebar_stick_3',
    'rebar_stick_4',
    'rebar_stick_5',
    'rebar_stick_6',
    'form_lf',
    'stake',
    'chair',
    'panel',
    'snap_tie',
    'bolt',
    'gravel_ton',
    'vapor_barrier_sq_ft',
    'mesh_sheet',
    'other',
  ])
  .meta({ id: 'PriceMaterial' });

const priceSchema = z
  .string()
  .regex(/^\d{1,7}(\.\d{1,4})?$/)
  .meta({ id: 'Price', description: 'Dollars per unit, with up to 4 decimals.' });

const priceItemSchema = z
  .object({
    id: z.uuid(),
    material: priceMaterialSchema,
    label: createTextSchema(80).meta({ id: 'PriceLabel' }),
    unit: createTextSchema(20).meta({ id: 'PriceUnit' }),
    price: priceSchema,
  })
  .meta({ id: 'PriceItem' });

export const priceBookSchema = z
  .object({ items: z.array(priceItemSchema).meta({ description: 'Oldest first.' }) })
  .meta({ id: 'PriceBook' });

export const savePriceBookBodySchema = z
  .object({
    mutationId: z.uuid(),
    changedItems: z.array(priceItemSchema).max(MAX_PRICE_ITEM_COUNT),
    deletedIds: z.array(z.uuid()).max(MAX_PRICE_ITEM_COUNT),
  })
  .refine(
    ({ changedItems, deletedIds }) => {
      // PostgreSQL compares UUIDs without regard to case.
      const ids = [...changedItems.map((item) => item.id), ...deletedIds];
      return new Set(ids.map((id) => id.toLowerCase())).size === ids.length;
    },
    { message: 'An id occurs more than once in changedItems and deletedIds' },
  );

export type PriceMaterial = z.infer<typeof priceMaterialSchema>;
export type PriceItem = z.infer<typeof priceItemSchema>;
export type PriceBook = z.infer<typeof priceBookSchema>;
export type PriceBookMutation = z.infer<typeof savePriceBookBodySchema>;
