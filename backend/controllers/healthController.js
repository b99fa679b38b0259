export async function getHealth(request, response) {
  await request.context.database.raw('select 1');
  response.json({ status: 'ok' });
}
