const CONSTRAINT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'];

function renderRule(schema, isRequired) {
  const entries = CONSTRAINT_KEYWORDS.filter(keyword => keyword in schema).map(
    keyword => `${keyword}: ${schema[keyword]}`,
  );
  if (schema.pattern) {
    entries.push(`pattern: new RegExp(${JSON.stringify(schema.pattern)})`);
  }
  if (entries.length === 0) {
    return undefined;
  }
  return `{ required: ${isRequired && (schema.type !== 'string' || !acceptsEmptyText(schema))}, ${entries.join(', ')} }`;
}

function acceptsEmptyText(schema) {
  return !schema.minLength && new RegExp(schema.pattern ?? '').test('');
}

/** Renders the constraints of each request schema, so that forms check what the server checks. */
export function renderFieldRules(schemas) {
  const resolveSchema = schema => (schema.$ref ? schemas[schema.$ref.split('/').pop()] : schema);
  const renderedSchemas = Object.entries(schemas)
    .filter(([name, schema]) => schema.additionalProperties === false && !name.endsWith('SyncItem'))
    .map(([name, schema]) => {
      const fields = Object.entries(schema.properties ?? {}).flatMap(([field, property]) => {
        const rule = renderRule(resolveSchema(property), schema.required?.includes(field) ?? false);
        return rule ? [`    ${field}: ${rule},\n`] : [];
      });
      return fields.length > 0 ? `  ${name}: {\n${fields.join('')}  },\n` : '';
    });
  return `export const fieldRules = {\n${renderedSchemas.join('')}} as const;\n`;
}
