import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

const createSchemaReference = name => ({ $ref: `#/components/schemas/${name}` });

function mergeInto(target, source, path) {
  for (const [key, value] of Object.entries(source)) {
    if (!(key in target)) {
      target[key] = value;
    } else if (typeof value === 'object' && !Array.isArray(value)) {
      mergeInto(target[key], value, `${path}/${key}`);
    } else {
      throw new Error(`${path}/${key} is defined in more than one file`);
    }
  }
}

/** Expands `x-sync-kinds` (kind: payload schema) into the members of `SyncItem`. */
function addSyncItemSchemas(document) {
  const { schemas } = document.components;
  schemas.SyncItem.oneOf = Object.entries(document['x-sync-kinds']).map(([kind, payloadName]) => {
    const name = `${kind[0].toUpperCase()}${kind.slice(1)}SyncItem`;
    schemas[name] = {
      type: 'object',
      additionalProperties: false,
      required: ['id', 'kind', 'userId', 'deviceId', 'occurredAt', 'payload'],
      properties: {
        id: createSchemaReference('Id'),
        kind: { type: 'string', enum: [kind] },
        userId: createSchemaReference('Id'),
        deviceId: { type: 'string', minLength: 1, maxLength: 100 },
        occurredAt: createSchemaReference('Timestamp'),
        payload: createSchemaReference(payloadName),
      },
    };
    return createSchemaReference(name);
  });
  delete document['x-sync-kinds'];
}

function addErrorResponses(document) {
  for (const operation of Object.values(document.paths).flatMap(Object.values)) {
    operation.responses.default = { $ref: '#/components/responses/Error' };
  }
}

/** Merges the YAML files of `directory`, one per resource, into one OpenAPI document. */
export function bundleDocument(directory) {
  const document = { openapi: '3.0.3', info: {} };
  for (const fileName of readdirSync(directory).sort()) {
    const content = parse(readFileSync(join(directory, fileName), 'utf8'));
    mergeInto(document, content, fileName);
  }
  addSyncItemSchemas(document);
  addErrorResponses(document);
  return document;
}
