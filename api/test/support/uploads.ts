/** The smallest PNG: one pixel. */
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The `[url, body, headers]` of an upload, encoded as a browser does it. */
export async function uploadRequest(
  content: any = PNG,
  { name = 'site.png', type = 'image/png', field = 'file', fields = {}, headers = {} } = {},
) {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append(field, new Blob([content], { type }), name);
  const encoded = new Response(form);
  const contentType = { 'content-type': encoded.headers.get('content-type') };
  return ['/attachments', Buffer.from(await encoded.arrayBuffer()), { ...contentType, ...headers }];
}

export const upload = async (person, content?, options?) =>
  person.post(...(await uploadRequest(content, options)));
