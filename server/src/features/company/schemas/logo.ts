import { z } from 'zod';

const logoMimeTypeSchema = z.enum(['image/jpeg', 'image/png']).meta({ id: 'LogoMimeType' });

export const logoSchema = z
  .object({
    logoVersion: z.string().meta({ description: 'Changes when the stored image changes.' }),
    mimeType: logoMimeTypeSchema,
    base64: z.string(),
  })
  .meta({ id: 'Logo' });

export const saveLogoBodySchema = z.object({
  base64: z.string().meta({ description: 'A JPEG or PNG file.' }),
});

export type LogoMimeType = z.infer<typeof logoMimeTypeSchema>;
export type Logo = z.infer<typeof logoSchema>;
