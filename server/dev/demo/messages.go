package demo

func (seed *seeder) seedMessages() {} // UNIMPLEMENTED
