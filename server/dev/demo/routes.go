package demo

func (seed *seeder) seedRoutes() {} // UNIMPLEMENTED
