export const rowOf = (app, table, id) =>
  app.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

export const requirementsOf = (app, typeId) =>
  app.db
    .selectFrom('requiredSkills')
    .select(['skillId', 'level'])
    .where('typeId', '=', typeId)
    .execute();

export const staticRequests = (app) => app.requests(/^\/universe\/(?!names|structures)/);
