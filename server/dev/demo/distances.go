package demo

func (seed *seeder) seedDistances() {} // UNIMPLEMENTED
