export { PhaseRedirect as default } from '../../../../features/health/page/phase-redirect';
