export function getDashboard(http) {
  return http.get('/dashboard');
}
