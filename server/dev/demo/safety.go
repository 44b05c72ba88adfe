package demo

func (seed *seeder) seedSafety() {} // UNIMPLEMENTED
