import { registerRootComponent } from 'expo'
import { App } from './src/App'
import { createDeviceServices } from './src/lib/services/deviceServices'

const services = createDeviceServices()

function Root() {
  return <App services={services} />
}

registerRootComponent(Root)
