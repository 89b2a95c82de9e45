import type * as en from '../en/assessments';

export const assessments: typeof en.assessments = {};
