import { nanoid } from '@reduxjs/toolkit';

import type { ReportDetails, ReportTarget } from '@/domain/records/mistakeReportSchema';
import type { AppThunk } from '@/store/createAppStore';
import { saveRecord } from '@/store/records/recordThunks';

export function saveMistakeReport(report: ReportTarget & ReportDetails): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(
      saveRecord('mistakeReports', { ...report, id: nanoid(), reportedAt: clock.getNowMs() }),
    );
  };
}
