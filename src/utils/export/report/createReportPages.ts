import type { Job } from '../../api/generated/types.gen';
import type { Budget } from '../../budget/calculateBudget';
import type { Page } from '../../drawing/sheet/page';
import { calculateTakeoff } from '../../takeoff/calculateTakeoff';
import type { ExportContext } from '../exportContext';
import { createBudgetSection } from './createBudgetSection';
import { createCutListSection } from './createCutListSection';
import { createJobHeader } from './createJobHeader';
import { createNotesSection } from './createNotesSection';
import { drawPageFrame, type PageFrame } from './drawPageFrame';
import { paginateSections } from './paginateSections';
import {
  createElementsSection,
  createMaterialsSection,
  createPoursSection,
} from './quantitySections';
import { PAGE_HEIGHT_PT, PAGE_WIDTH_PT } from './reportLayout';

export interface ReportInput extends Pick<PageFrame, 'titleBlock' | 'dateText'> {
  job: Job;
  budget: Budget;
}

/** Lays out the takeoff report on portrait Letter pages. A section without rows is left out. */
export function createReportPages(input: ReportInput, context: ExportContext): Page[] {
  const { job, budget, titleBlock, dateText } = input;
  const takeoff = calculateTakeoff(job);
  const sections = [
    createPoursSection(job, takeoff, context),
    createElementsSection(job, takeoff, context),
    createMaterialsSection(takeoff, context),
    ...takeoff.rebar.map((rebar) => createCutListSection(rebar, context)),
    createBudgetSection(budget, context),
    createNotesSection(job, takeoff, context),
  ].filter(({ rows }) => rows.length > 0);
  const header = createJobHeader(job, takeoff, budget, context);
  const itemsByPage = paginateSections(header, sections, context);
  const frame = { titleBlock, dateText, jobName: job.name, pageCount: itemsByPage.length };

  return itemsByPage.map((items, index) => ({
    title: context.translate('report.title'),
    widthPt: PAGE_WIDTH_PT,
    heightPt: PAGE_HEIGHT_PT,
    items: [...items, ...drawPageFrame({ ...frame, pageNumber: index + 1 }, context)],
  }));
}
