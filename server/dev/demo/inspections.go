package demo

func (seed *seeder) seedInspections() {} // UNIMPLEMENTED
