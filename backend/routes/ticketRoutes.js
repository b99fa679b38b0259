export function addTicketRoutes() {}
