import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { TestServer } from './TestServer'

interface Outlet {
  name: string
  leaning: number
  titles: string[]
}

/** Serves RSS documents over HTTP for the worker to poll. */
export class RssServer {
  private readonly documentsByPath = new Map<string | undefined, string>()
  private readonly httpServer = createServer((request, response) => {
    response.setHeader('Content-Type', 'application/rss+xml; charset=utf-8')
    response.end(this.documentsByPath.get(request.url))
  })

  constructor(private readonly testServer: TestServer) {}

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening')
  }

  async stop(): Promise<void> {
    await once(this.httpServer.close(), 'close')
  }

  /** Publishes one article for each title, and adds the outlet as a source. */
  async addOutlet({ name, leaning, titles }: Outlet): Promise<void> {
    const domain = `outlet-${this.documentsByPath.size}.example`
    const path = `/${domain}/rss.xml`
    this.documentsByPath.set(path, buildRssDocument(domain, titles))
    // A TCP server that is listening has an AddressInfo.
    const { address, port } = this.httpServer.address() as AddressInfo
    await this.testServer.createSource({
      name,
      domain,
      leaning,
      rssFeeds: [{ url: `http://${address}:${port}${path}`, category: 'agenda' }],
    })
  }
}

function buildRssDocument(domain: string, titles: string[]): string {
  const items = titles.map(
    (title, index) => `
      <item>
        <title><![CDATA[${title}]]></title>
        <link>https://${domain}/${index}</link>
        <pubDate>${new Date().toUTCString()}</pubDate>
      </item>`,
  )
  return `<rss version="2.0"><channel><title>${domain}</title>${items.join('')}</channel></rss>`
}
