import { auditPageSchema, type AuditCategory, type AuditLogEntry } from '@gym/contract/audit';
import type { Page } from '@gym/contract/common';
import {
  csvFileSchema,
  reportSchema,
  type CsvFile,
  type ExportName,
  type Report,
  type ReportPeriod,
} from '@gym/contract/reports';
import { api, cursorPaging } from './api';

const reportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReport: build.query<Report, ReportPeriod>({
      query: (params) => ({ url: '/reports', params }),
      responseSchema: reportSchema,
      providesTags: ['reports'],
    }),
    // A mutation, so that the file is fetched on demand and not cached.
    exportReport: build.mutation<CsvFile, { name: ExportName; period: ReportPeriod }>({
      query: ({ name, period }) => ({ url: `/reports/exports/${name}`, params: period }),
      responseSchema: csvFileSchema,
    }),
    getAuditLog: build.infiniteQuery<Page<AuditLogEntry>, AuditCategory | null, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/audit-entries',
        params: { category: queryArg, cursor: pageParam },
      }),
      responseSchema: auditPageSchema,
      providesTags: ['reports'],
    }),
  }),
});

export const { useGetReportQuery, useExportReportMutation, useGetAuditLogInfiniteQuery } = reportApi;
