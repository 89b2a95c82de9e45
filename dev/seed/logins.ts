export const DEMO_LOGINS = {
  nutritionistEmail: 'marina@example.com',
  patientEmail: 'ana@example.com',
  password: 'demo-rosemary',
};

export type Logins = typeof DEMO_LOGINS;
