import { z } from 'zod';
import { createPageSchema, DateSchema, IdSchema, InstantSchema } from './common.ts';

export const REPAIR_ORDER_STATUSES = ['open', 'closed'] as const;
export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
/** What Excel saves as plain "CSV" on Windows and on a Mac. */
export const IMPORT_ENCODINGS = ['windows-1252', 'macintosh'] as const;

/** What a column of an import file can hold. */
export const IMPORT_FIELDS = [
  'roNumber',
  'openedAt',
  'closedAt',
  'promisedAt',
  'promisedTime',
  'status',
  'customerName',
  'firstName',
  'lastName',
  'phone',
  'otherPhone',
  'email',
  'vin',
  'year',
  'make',
  'model',
  'mileage',
  'description',
  'amount',
  'total',
] as const;

export const RepairOrderLineSchema = z
  .object({ description: z.string(), amountCents: z.int32() })
  .meta({ id: 'RepairOrderLine' });

const RepairOrderSchema = z
  .object({
    id: IdSchema,
    customerId: IdSchema,
    vehicleId: IdSchema.nullable(),
    roNumber: z.string(),
    openedAt: DateSchema,
    closedAt: DateSchema.nullable(),
    promisedAt: InstantSchema.nullable(),
    status: z.enum(REPAIR_ORDER_STATUSES),
    sourceStatus: z.string().nullable().describe("The status in the dealer system's own words"),
    isReady: z.boolean().describe('Whether sourceStatus says that the vehicle is ready for pickup'),
    lines: z.array(RepairOrderLineSchema),
    totalCents: z.int32().describe('What the customer pays'),
    source: z.string().describe('The name of the imported file'),
  })
  .meta({ id: 'RepairOrder' });

export const RepairOrderPageSchema = createPageSchema(RepairOrderSchema);

const ColumnMappingSchema = z.partialRecord(z.enum(IMPORT_FIELDS), z.string().min(1));

/** Parses `field=Header` pairs. A multipart field that is sent once arrives as a string. */
export const ColumnPairsSchema = z
  .union([z.string(), z.array(z.string())])
  .transform((pairs): unknown => Object.fromEntries([pairs].flat().map((pair) => pair.split(/=(.*)/, 2))))
  .pipe(ColumnMappingSchema);

export const ImportOptionsSchema = z.object({
  encoding: z.enum(IMPORT_ENCODINGS).optional().describe('For a text file that is neither UTF-8 nor UTF-16'),
  column: ColumnPairsSchema.optional().describe('Maps a field to a header, as field=Header. Repeatable'),
  dateOrder: z.enum(DATE_ORDERS).optional().describe("Used when the file's dates fit both orders"),
  defaultStatus: z
    .enum(REPAIR_ORDER_STATUSES)
    .optional()
    .describe('The status of every order in a file that has no status or close date column'),
});

const RowIssueSchema = z.object({ row: z.int32(), message: z.string() }).meta({ id: 'ImportRowIssue' });

export const ImportReportSchema = z
  .object({
    createdCount: z.int32(),
    updatedCount: z.int32(),
    unchangedCount: z.int32(),
    skippedCount: z.int32().describe('Orders of deleted customers, and open copies of closed orders'),
    rejectedCount: z.int32(),
    errors: z.array(RowIssueSchema).describe('The first 1,000 rejected rows'),
    warnings: z.array(RowIssueSchema).describe('The first 1,000 optional values that were left out'),
  })
  .meta({ id: 'ImportReport' });

export type RepairOrder = z.infer<typeof RepairOrderSchema>;
export type RepairOrderLine = z.infer<typeof RepairOrderLineSchema>;
export type RepairOrderStatus = (typeof REPAIR_ORDER_STATUSES)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];
export type ImportField = (typeof IMPORT_FIELDS)[number];
export type ColumnMapping = z.infer<typeof ColumnMappingSchema>;
export type RowIssue = z.infer<typeof RowIssueSchema>;
export type ImportReport = z.infer<typeof ImportReportSchema>;
