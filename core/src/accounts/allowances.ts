/** How often one person may do each thing in a day, across all their accounts. Each is well above real use. */
export const DAILY_LIMITS = { spot: 10, edit: 30, report: 30, spot_report: 5, headcount: 60, reservation: 20 } as const;

export type Allowance = keyof typeof DAILY_LIMITS;
