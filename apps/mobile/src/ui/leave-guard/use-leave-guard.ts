// On a phone, every way to leave a screen goes through the router.
export { useRouteGuard as useLeaveGuard } from './use-route-guard';
