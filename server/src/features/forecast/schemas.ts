import { z } from 'zod';

const riskRatingSchema = z.enum(['low', 'moderate', 'high']).meta({ id: 'RiskRating' });

const reasonCodeSchema = z
  .enum([
    'cold',
    'heat',
    'rain',
    'wind',
    'missingLowTemperature',
    'missingHighTemperature',
    'missingPrecipitation',
    'missingWind',
  ])
  .meta({ id: 'ReasonCode' });

const addOnSchema = z
  .enum(['blankets', 'accelerator', 'retarder', 'evaporationRetarder', 'windbreak', 'tenting'])
  .meta({ id: 'AddOn' });

const reasonSchema = z
  .object({
    code: reasonCodeSchema,
    level: z.enum(['moderate', 'high']),
    value: z.number().nullable().meta({ description: '°F, % or mph. Null for a missing input.' }),
  })
  .meta({ id: 'RiskReason' });

const advisorySchema = z
  .object({
    code: z.enum(['evaporation', 'coldAhead']),
    value: z.number().meta({ description: 'lb/ft²/h for evaporation, °F for coldAhead.' }),
    date: z.iso.date().meta({ description: 'The day on which the value occurs.' }),
  })
  .meta({ id: 'Advisory' });

const forecastHourSchema = z
  .object({
    hour: z.int().min(0).max(23).meta({ description: "In the site's time zone." }),
    tempF: z.number().nullable(),
    precipPct: z.number().nullable(),
    windMph: z.number().nullable(),
    evaporationRate: z.number().nullable().meta({ description: 'lb/ft²/h.' }),
  })
  .meta({ id: 'ForecastHour' });

const forecastDaySchema = z
  .object({
    date: z.iso.date(),
    startsAt: z.iso.datetime().meta({ description: "The first instant of the site's day." }),
    endsAt: z.iso.datetime().meta({ description: "The first instant of the site's next day." }),
    tMinF: z.number().nullable(),
    tMaxF: z.number().nullable(),
    precipPct: z.number().nullable(),
    windMph: z.number().nullable(),
    evaporationRate: z
      .number()
      .nullable()
      .meta({ description: 'lb/ft²/h in the worst daylight hour.' }),
    rating: riskRatingSchema,
    reasons: z.array(reasonSchema),
    advisories: z.array(advisorySchema),
    startTime: z
      .string()
      .regex(/^\d{2}:\d{2}$/)
      .meta({ description: "HH:mm in the site's time zone." }),
    addOns: z.array(addOnSchema).meta({ description: 'Empty unless isComplete.' }),
    hours: z.array(forecastHourSchema),
  })
  .meta({ id: 'ForecastDay' });

export const forecastSchema = z
  .object({
    days: z.array(forecastDaySchema),
    fetchedAt: z.iso.datetime().meta({ description: 'When the provider supplied the data.' }),
    timeZone: z.string().meta({ description: "The site's IANA time zone." }),
    bestDate: z.iso.date().nullable().meta({ description: 'Null unless isComplete.' }),
    isComplete: z.boolean().meta({ description: 'False if days is limited to today.' }),
  })
  .meta({ id: 'Forecast' });

export type RiskRating = z.infer<typeof riskRatingSchema>;
export type ReasonCode = z.infer<typeof reasonCodeSchema>;
export type AddOn = z.infer<typeof addOnSchema>;
export type RiskReason = z.infer<typeof reasonSchema>;
export type Advisory = z.infer<typeof advisorySchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type ForecastDay = z.infer<typeof forecastDaySchema>;
export type Forecast = z.infer<typeof forecastSchema>;
